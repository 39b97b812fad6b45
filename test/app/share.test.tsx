import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Modal, PixelRatio } from 'react-native';

import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { pressControl, renderApp } from '@test/support/renderApp';
import { getPictureView, layOutPicture } from '@test/support/sharedPicture';

async function completeFirstSession() {
  await renderApp(createTestServices({ collections: buildHistory() }), '/session/full-w01-d1');
  await pressControl('Complete');
}

describe('the share sheet', () => {
  beforeEach(() => jest.mocked(shareAsync).mockClear());

  it('opens the system sheet once with a PNG, even after a double tap', async () => {
    await completeFirstSession();

    await pressControl('Share');
    await pressControl('Share');
    await layOutPicture();

    expect(jest.mocked(shareAsync).mock.calls).toEqual([
      ['file:///cache/picture.png', { mimeType: 'image/png', UTI: 'public.png' }],
    ]);
  });

  it('lays the picture out at 1080 × 1350 device pixels', async () => {
    await completeFirstSession();

    await pressControl('Share');

    const { width, height } = getPictureView().props.style;
    expect([width, height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([1080, 1350]);
  });

  it('reports a failed share, and keeps the completion', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity can share the file.'));
    await completeFirstSession();

    await pressControl('Share');
    await layOutPicture();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t share/);
    expect(screen.getByText('Session saved')).toBeOnTheScreen();
  });

  it('closes on the system’s back request, and keeps the completion', async () => {
    await completeFirstSession();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Undo completion' })).toBeEnabled();
  });
});
