import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { ScrollColumn } from './ScrollColumn';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  emblem?: ReactNode;
  /** Stays between the scrolling content and the tab bar. */
  footer?: ReactNode;
}

export function TabScreen({ title, emblem, footer, children }: TabScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View style={[layout.fill, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollColumn ref={scrollRef} hasFooter>
        <View style={layout.row}>
          {emblem}
          <AppText role="heading" variant="title" color="heading">
            {title}
          </AppText>
        </View>
        {children}
      </ScrollColumn>
      {footer}
    </View>
  );
}
