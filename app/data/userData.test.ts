import { createEmptyUserData } from './userData';

it('starts with auto-transfer and online lookup on, and ask price off', () => {
  expect(createEmptyUserData('EUR').settings).toMatchObject({
    autoTransfer: true,
    onlineLookup: true,
    askPriceOnCheck: false,
  });
});
