import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../hooks/useClock';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useLocale } from '../../../i18n/useLocale';
import { getTaskTitle } from '../../../modules/content/Catalog';
import { countStudyDays } from '../../../modules/review/studyDay';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { undoRating } from '../../../store/thunks/practice';
import { UndoIcon } from '../../../theme/icons';
import { layout, radii, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppIcon } from '../../atoms/AppIcon';
import { AppText } from '../../atoms/AppText';
import { Touchable } from '../../atoms/Touchable';

interface UndoBarProps {
  scope: string;
  onUndone(taskId: string): void;
}

/** Confirms today's last rating in `scope`, and takes it back on request. */
export function UndoBar({ scope, onUndone }: UndoBarProps): ReactElement | null {
  const { t, language, formatDate } = useLocale();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { catalog } = useEnvironment();
  const now = useNow();
  const rated = useAppSelector(state => state.session.undoableRating);
  const task = rated?.draft.scope === scope ? catalog.findTask(rated.attempt.taskId) : undefined;
  const card = rated?.attempt.card;
  if (!task || !card || countStudyDays(new Date(rated.attempt.createdAt), now) > 0) {
    return null;
  }
  return (
    <View style={[layout.row, styles.bar]}>
      <View style={layout.fill} aria-live="polite">
        <AppText variant="chip" numberOfLines={1}>
          {getTaskTitle(task, language).text}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('rating.returns', { date: formatDate(card.dueAt, 'weekdayShort') })}
        </AppText>
      </View>
      <Touchable
        style={[layout.row, styles.button]}
        onPress={() => {
          dispatch(undoRating());
          onUndone(task.id);
        }}
      >
        <AppIcon icon={UndoIcon} color="blue" />
        <AppText variant="label" color="blue">
          {t('rating.undo')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {
    paddingLeft: spacing.ms,
    paddingVertical: 2,
    borderRadius: radii.button,
    backgroundColor: palette.fill,
  },
  button: { paddingHorizontal: spacing.ms },
}));
