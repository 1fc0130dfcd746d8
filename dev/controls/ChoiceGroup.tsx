import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface ChoiceGroupProps<Choice extends string> {
  title: string;
  choices: readonly Choice[];
  selectedChoice?: Choice;
  onChoose: (choice: Choice) => void;
}

export function ChoiceGroup<Choice extends string>({
  title,
  choices,
  selectedChoice,
  onChoose,
}: ChoiceGroupProps<Choice>): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.choices}>
        {choices.map((choice) => (
          <Pressable
            key={choice}
            role={selectedChoice === undefined ? 'button' : 'radio'}
            aria-checked={selectedChoice === undefined ? undefined : choice === selectedChoice}
            onPress={() => onChoose(choice)}
            style={({ pressed }) => [
              styles.choice,
              (pressed || choice === selectedChoice) && styles.selected,
            ]}
          >
            <Text style={styles.label}>{choice}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: {
    color: '#a9b4c2',
    fontFamily: 'GeistMono-Regular',
    fontSize: 11,
    textTransform: 'uppercase',
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 6,
    backgroundColor: '#2b3542',
  },
  selected: { backgroundColor: '#1f66c1' },
  label: { color: '#ffffff', fontFamily: 'Geist-Regular', fontSize: 13 },
});
