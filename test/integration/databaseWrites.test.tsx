import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { addItem } from '../../src/database/itemEdits';
import { countListedItems } from '../../src/database/listing';
import { createRuntime } from '../../src/state/runtime';
import { RuntimeProvider } from '../../src/state/RuntimeProvider';
import { useBackgroundDownload } from '../../src/state/useBackgroundDownload';
import { useLocalQuery } from '../../src/state/useLocalQuery';
import { editions } from '../support/fixtures';
import { createTestDevice } from '../support/testDevice';

async function renderWithRuntime(element) {
  const runtime = await createRuntime((await createTestDevice()).services);
  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  await render(element, { wrapper });
  return runtime;
}

afterEach(() => jest.useRealTimers());

test('a screen that opens after a write never shows the result from before it', async () => {
  const renderedCounts = new Set();
  function ItemCount() {
    const { data } = useLocalQuery(['itemCount'], (database) => countListedItems(database));
    renderedCounts.add(data);
    return <Text>{data}</Text>;
  }
  const { database } = await renderWithRuntime(<ItemCount />);
  await screen.findByText('0');
  await screen.rerender(<Text>Another screen</Text>);
  await act(() => addItem(database, editions.duneBluray));
  renderedCounts.clear();

  await screen.rerender(<ItemCount />);
  await screen.findByText('1');

  expect(renderedCounts).not.toContain(0);
});

test('a burst of writes starts one background download', async () => {
  const download = jest.fn(async () => {});
  const createDownload = () => download;
  function Downloader() {
    useBackgroundDownload('download', createDownload);
    return null;
  }
  const { database } = await renderWithRuntime(<Downloader />);
  download.mockClear();
  jest.useFakeTimers();

  await addItem(database, editions.duneBluray);
  await addItem(database, editions.alienBluray);
  await jest.runOnlyPendingTimersAsync();

  expect(download).toHaveBeenCalledTimes(1);
});
