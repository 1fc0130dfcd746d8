import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { AD_STATES } from '../ads/placeholderAdSlot';
import { BILLING_OUTCOMES, ENTITLEMENT_PRESETS } from '../billing/fakeBilling';
import { ChoiceGroup } from './ChoiceGroup';
import type { DevEnvironment } from './devEnvironment';
import { CAMERA_STATES, NETWORK_STATES } from './devSettings';
import { SAMPLE_BARCODES } from './sampleBarcodes';

interface DevPanelProps {
  environment: DevEnvironment;
  onClose: () => void;
}

export function DevPanel({ environment, onClose }: DevPanelProps): ReactElement {
  const { controls } = environment;
  const settings = useStore(environment.settings);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAndClose(action: () => void | Promise<void>): Promise<void> {
    try {
      await action();
      onClose();
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <Modal transparent supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label="Close the dev panel"
          style={styles.backdrop}
          onPress={onClose}
        />
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {errorMessage !== null && (
            <Text role="alert" style={styles.error}>
              {errorMessage}
            </Text>
          )}
          <ChoiceGroup
            title="Show a barcode to the Scan tab"
            choices={Object.keys(SAMPLE_BARCODES)}
            onChoose={(label) =>
              runAndClose(() => controls.scanBarcode(SAMPLE_BARCODES[label] ?? ''))
            }
          />
          <ChoiceGroup
            title="Collection"
            choices={['Fill with samples']}
            onChoose={() => runAndClose(controls.fillSampleCollection)}
          />
          <ChoiceGroup
            title="Network"
            choices={NETWORK_STATES}
            selectedChoice={settings.network}
            onChoose={(network) => controls.updateSettings({ network })}
          />
          <ChoiceGroup
            title="Camera"
            choices={CAMERA_STATES}
            selectedChoice={settings.camera}
            onChoose={(camera) => {
              controls.updateSettings({ camera });
              controls.relaunchApp();
            }}
          />
          <ChoiceGroup
            title="Set the entitlement"
            choices={ENTITLEMENT_PRESETS}
            onChoose={(preset) => runAndClose(() => controls.setEntitlement(preset))}
          />
          <ChoiceGroup
            title="Next purchase"
            choices={BILLING_OUTCOMES}
            selectedChoice={settings.billingOutcome}
            onChoose={(billingOutcome) => controls.updateSettings({ billingOutcome })}
          />
          <ChoiceGroup
            title="Ad"
            choices={AD_STATES}
            selectedChoice={settings.adState}
            onChoose={(adState) => controls.updateSettings({ adState })}
          />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  backdrop: { flex: 1, backgroundColor: '#00000066' },
  panel: { flexGrow: 0, width: 310, backgroundColor: '#171d26' },
  content: { gap: 18, paddingHorizontal: 16, paddingVertical: 56 },
  error: { color: '#ff7a70', fontFamily: 'Geist-Regular', fontSize: 13 },
});
