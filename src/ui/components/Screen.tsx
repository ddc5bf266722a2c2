import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, SPACING } from '../theme/theme';
import { RunningTimerBar } from '../timer/RunningTimerBar';
import { ActionBar } from './ActionBar';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Toast } from './Toast';

/** The height that stays visible below a focused input. */
const FIELD_ERROR_HEIGHT = 48;

interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s of the `header` variant. */
  headerButtons?: ReactNode;
  /** Shown in the header, below the title. */
  headerContent?: ReactNode;
  /** The buttons of the bottom bar, which stays above the keyboard. */
  actions?: ReactNode;
  /** `false` for content that fills the screen without a margin, such as a list, a map or a canvas. */
  isScrollable?: boolean;
  showsTimer?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  scrollViewProps?: Pick<ScrollViewProps, 'onLayout' | 'refreshControl'>;
  children: ReactNode;
}

/** The frame of every route: header, running timer, content, toast and action bar. */
export function Screen({
  title,
  subtitle,
  headerButtons,
  headerContent,
  actions,
  isScrollable = true,
  showsTimer = true,
  scrollViewRef,
  scrollViewProps,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrollable}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <Header
        title={title}
        subtitle={subtitle}
        leadingButton={
          !isFirstRoute && (
            <IconButton variant="header" icon="arrow-left" label={t('common:back')} onPress={navigation.goBack} />
          )
        }
        trailingButtons={headerButtons}
      >
        {headerContent}
        {showsTimer && <RunningTimerBar />}
      </Header>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          tabIndex={0}
          bottomOffset={footerHeight - insets.bottom + FIELD_ERROR_HEIGHT * fontScale}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          {...scrollViewProps}
          style={[styles.body, sideInsets]}
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, sideInsets]}>{children}</View>
      )}
      <KeyboardStickyView
        enabled={isScrollable}
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={sideInsets}
      >
        {isFocused && <Toast />}
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
}));
