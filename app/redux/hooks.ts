import { useSelector, useStore } from 'react-redux';

import type { ReduxStore } from './createReduxStore';
import type { RootState } from './rootReducer';

export const useAppSelector = useSelector.withTypes<RootState>();

/** For event handlers that read the state without subscribing to it. */
export const useReduxStore = useStore.withTypes<ReduxStore>();
