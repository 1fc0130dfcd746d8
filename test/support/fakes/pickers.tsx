import { View } from 'react-native';
import type { DatePickerProps } from '../../../src/services/device';
import type { ImageSource, PickedDocument, PickImageResult } from '../../../src/services/files';
import type { FakeFileSystem } from './files';

/** The user cancels each pick, unless the test queued a result for it. */
export function createFakeImageServices(fileSystem: FakeFileSystem) {
  const barcodesByUri = new Map<string, string[]>();
  const queuedResults: PickImageResult[] = [];
  return {
    imagePicker: {
      pickImage: jest.fn(
        async (_source: ImageSource): Promise<PickImageResult> =>
          queuedResults.shift() ?? { status: 'cancelled' },
      ),
      queueResult: (result: PickImageResult) => void queuedResults.push(result),
      queueImage({ barcodes = [] as string[], content = 'image bytes' } = {}) {
        const uri = fileSystem.writeTemporaryFile('photo.jpg', content);
        barcodesByUri.set(uri, barcodes);
        queuedResults.push({ status: 'picked', uri });
        return uri;
      },
    },
    barcodeDecoder: { decodeImage: jest.fn(async (uri: string) => barcodesByUri.get(uri) ?? []) },
  };
}

export function createFakeDocumentPicker(fileSystem: FakeFileSystem) {
  const queuedDocuments: PickedDocument[] = [];
  return {
    pickCsvFile: jest.fn(async () => queuedDocuments.shift() ?? null),
    queueDocument(name: string, content: string | Uint8Array) {
      const uri = fileSystem.writeTemporaryFile(name, content);
      queuedDocuments.push({ uri, name, byteCount: Buffer.byteLength(content) });
    },
  };
}

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'select', '2024-05-01')`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
