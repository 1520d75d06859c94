import { renderHook } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';

import { ServicesContext, useServices } from './ServicesContext';

describe('useServices', () => {
  it('returns the provided services', () => {
    const services = createFakeServices();

    const { result } = renderHook(useServices, {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    });

    expect(result.current).toBe(services);
  });

  it('throws without a provider', () => {
    expect(() => renderHook(useServices)).toThrow(
      'useServices requires a ServicesContext provider',
    );
  });
});
