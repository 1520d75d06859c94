import { type ReactNode, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '@app/redux/hooks';
import { undoOperation } from '@app/redux/rootReducer';
import { dismissNotice, showNotice } from '@app/redux/statusSlice';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@app/theme/metrics';

import { Box } from '../Box';
import { announceMessage } from '../hooks/useAnnouncement';
import { HasOpenSheetContext } from '../sheets/sheetContexts';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const UNDO_DURATION_MS = 6000;
const MESSAGE_DURATION_MS = 3000;

export function Snackbar({ bottomInset }: { bottomInset: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const hasOpenSheet = useContext(HasOpenSheetContext);
  const notice = useAppSelector(state =>
    isFocused && !hasOpenSheet ? state.status.notice : undefined,
  );

  useEffect(() => {
    if (!notice) return;
    announceMessage(notice.message);
    const timer = setTimeout(
      () => dispatch(dismissNotice()),
      notice.isUndoable ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  function handleUndoPress() {
    dispatch(undoOperation());
    dispatch(showNotice({ message: t('common.undone'), isUndoable: false }));
  }

  if (!notice) return null;

  return (
    <Box
      background="inverseSurface"
      style={[styles.snackbar, { bottom: bottomInset + 10 }]}
    >
      <Text
        variant="label"
        color="onInverseSurface"
        numberOfLines={3}
        style={styles.message}
      >
        {notice.message}
      </Text>
      {notice.isUndoable && (
        <Touchable onPress={handleUndoPress} style={styles.undoButton}>
          <Text variant="label" weight="semibold" color="inverseAccent">
            {t('common.undo')}
          </Text>
        </Touchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    alignItems: 'center',
    borderRadius: RADII.control,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    minHeight: 50,
    position: 'absolute',
    start: SCREEN_MARGIN,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 8 },
  undoButton: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
});
