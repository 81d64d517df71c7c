import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useIsLandscape} from '../hooks/useIsLandscape';

/**
 * The foot of a screen or sheet. In landscape, the keyboard leaves room for the field being typed
 * in only.
 */
export function Footer({style, children}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isHidden = useIsLandscape() && isKeyboardVisible;
  return <View style={[style, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
