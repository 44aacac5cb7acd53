import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const SIZE = { width: 1080, height: 1440 };

beforeEach(() => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  jest.mocked(captureRef).mockResolvedValue(Platform.OS === 'ios' ? '/tmp/view.png' : 'file:///tmp/view.png');
});

it('requests the size in points on iOS and in pixels on Android', async () => {
  await viewCapture.captureView(createRef(), SIZE);

  const expectedSize = Platform.OS === 'ios' ? { width: 360, height: 480 } : SIZE;
  expect(jest.mocked(captureRef).mock.lastCall?.[1]).toMatchObject(expectedSize);
});

it('returns a file URI', async () => {
  expect(await viewCapture.captureView(createRef(), SIZE)).toBe('file:///tmp/view.png');
});
