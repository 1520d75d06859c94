import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

describe('haptics', () => {
  it.each([
    ['triggerLightImpact', 'impactLight'],
    ['triggerSuccess', 'notificationSuccess'],
  ] as const)(
    '%s triggers %s without overriding the system settings',
    (methodName, feedbackType) => {
      haptics[methodName]();

      expect(trigger).toHaveBeenLastCalledWith(feedbackType);
    },
  );
});
