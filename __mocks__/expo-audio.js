const player = { play: jest.fn() };

export const useAudioPlayer = jest.fn(() => player);
export const setAudioModeAsync = jest.fn(async () => {});
