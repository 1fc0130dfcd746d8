import type { ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/device';
import type { DocumentPicker, ImagePicker, ShareSheet } from '../../../src/services/files';

function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const file = await pickFile('image/*');
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },
};

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const file = await pickFile('.csv,.tsv,.txt,text/csv');
    return file && { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
  },
};

export const shareSheet: ShareSheet = {
  async shareTextFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return 'shared';
  },
};

/** Typing a year passes through 0002, 0020 and 0202, which must not count as a choice. */
const MINIMUM_DATE = '1900-01-01';

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      autoFocus
      required
      lang={props.locale}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={MINIMUM_DATE}
      max={props.maximumDate}
      onChange={({ target }) => target.validity.valid && props.onSelect(target.value)}
      onKeyDown={({ key, currentTarget }) => {
        if (key === 'Escape') props.onDismiss();
        if (key === 'Enter' && currentTarget.validity.valid) props.onSelect(currentTarget.value);
      }}
      style={{
        colorScheme: props.colorScheme,
        minHeight: 46,
        padding: '0 14px',
        border: `1px solid ${props.accentColor}`,
        borderRadius: 12,
        background: 'transparent',
        font: '15px Geist-Regular',
      }}
    />
  );
}
