import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Icon } from '../../theme/icons';
import { layout } from '../../theme/metrics';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

interface SectionHeadingProps extends PropsWithChildren {
  title: string;
  icon?: Icon;
  isWarning?: boolean;
}

/** Its children go at the end of the row. */
export function SectionHeading({
  title,
  icon,
  isWarning,
  children,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={layout.rowBetween}>
      <View style={[layout.row, layout.shrink]}>
        {icon && <AppIcon icon={icon} size="large" color={isWarning ? 'amber' : 'lime'} />}
        <AppText role="heading" variant="heading" color={isWarning ? 'amber' : 'heading'}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
