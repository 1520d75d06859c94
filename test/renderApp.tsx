import { render } from '@testing-library/react-native';

import { App } from '@app/App';
import {
  createUnsavedState,
  loadState,
} from '@app/redux/persistence/loadState';
import { writeState } from '@app/redux/persistence/writeState';

import { buildUserData, NOW, type UserDataFixture } from './factories';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import { advanceTime } from './userActions';

/** Launches the real app at `NOW`. Without `fixture`, the storage is used as it is. */
export async function renderApp(
  fixture?: UserDataFixture,
  overrides?: Partial<FakeServices>,
) {
  jest.setSystemTime(new Date(NOW));
  const services = createFakeServices(overrides);
  if (fixture)
    await writeState(
      services.storage,
      createUnsavedState(buildUserData(fixture), []),
    );

  render(<App services={services} />);
  await advanceTime();

  const loadUserData = async () =>
    (await loadState(services.storage, 'USD')).state.userData;
  return { ...services, loadUserData };
}
