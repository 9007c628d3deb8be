import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../i18n/useLocale';
import { ChevronLeftIcon } from '../../theme/icons';
import { BAR_MAX_FONT_SCALE, layout, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText, MaxFontScaleContext } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the bar, such as "3 / 20". */
  counter?: string;
}

/** An inner screen: a bar with back and a centred title, above its children. */
export function StackScreen({ title, counter, children }: StackScreenProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={layout.fill}>
      <View style={[styles.bar, { paddingTop: top }]}>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
          <View style={[layout.column, styles.barContent]}>
            <View style={styles.start}>
              <IconButton
                icon={ChevronLeftIcon}
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            </View>
            <AppText role="heading" variant="heading" sizing="fill" isCentered>
              {title}
            </AppText>
            <View style={styles.end}>
              {counter !== undefined && (
                <AppText variant="caption" color="textMuted" sizing="fixed">
                  {counter}
                </AppText>
              )}
            </View>
          </View>
        </MaxFontScaleContext>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderColor: palette.border },
  barContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 6 },
  start: { minWidth: 60, alignItems: 'flex-start', paddingLeft: 6 },
  end: { minWidth: 60, alignItems: 'flex-end', paddingRight: spacing.md },
}));
