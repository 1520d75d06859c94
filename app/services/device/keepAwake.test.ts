import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('keepAwake', () => {
  beforeEach(() => jest.clearAllMocks());

  it('disables the screen timeout', () => {
    keepAwake.activateKeepAwake();

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('restores the screen timeout', () => {
    keepAwake.deactivateKeepAwake();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});
