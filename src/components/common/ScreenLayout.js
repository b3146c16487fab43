import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useContext, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FloatingButton } from './FloatingButton';
import { layoutStyles } from './layoutStyles';
import { ScreenHeader } from './ScreenHeader';
import { FAB_SIZE, SPACE } from '../../constants/tokens';
import { useFeedbackActions } from '../../contexts/FeedbackContext';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/**
 * The frame of every screen: background, header, insets and keyboard avoidance. `footer` stays
 * above the keyboard. `fab` and `secondaryFab` are `{ icon, label, onPress }`.
 */
export function ScreenLayout({
  title,
  subtitle,
  leadingAction,
  actions,
  footer,
  fab,
  secondaryFab,
  hasBackButton = true,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { setSnackbarOffset } = useFeedbackActions();
  const [footerHeight, setFooterHeight] = useState(0);

  const isTabScreen = tabBarHeight !== undefined;
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const snackbarOffset = (tabBarHeight ?? 0) + footerHeight + (fab ? FAB_SIZE + SPACE.md : 0);
  useFocusEffect(
    useCallback(() => setSnackbarOffset(snackbarOffset), [setSnackbarOffset, snackbarOffset]),
  );

  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={layoutStyles.fill}>
      <LinearGradient
        colors={colors.backgroundGradient}
        {...GRADIENT_DIRECTION}
        style={StyleSheet.absoluteFill}
      />
      {/* Edge-to-edge Android does not resize the window either. The keyboard covers the inset. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={layoutStyles.fill}
      >
        <View style={[layoutStyles.fill, sideInsets, { paddingTop: insets.top }]}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            leadingAction={leadingAction}
            actions={actions}
            hasBackButton={hasBackButton && !isTabScreen}
          />
          <View style={layoutStyles.fill}>
            {children}
            {fab && (
              <View style={[layoutStyles.row, styles.fabs]}>
                {secondaryFab && <FloatingButton isSecondary {...secondaryFab} />}
                <FloatingButton {...fab} />
              </View>
            )}
          </View>
        </View>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            sideInsets,
            { paddingBottom: bottomInset },
            footer && [styles.footer, footerColors],
          ]}
        >
          {footer && (
            <View style={[layoutStyles.centeredColumn, styles.footerContent]}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fabs: { position: 'absolute', right: SPACE.md, bottom: SPACE.md, gap: SPACE.sm + SPACE.xs },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
});
