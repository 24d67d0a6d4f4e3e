import { View } from 'react-native';

const player = { play: jest.fn(), pause: jest.fn(), addListener: jest.fn(() => ({ remove() {} })) };

export const useVideoPlayer = jest.fn(() => player);
export const VideoView = View;
