import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import Screen from './Screen.js';

/** Scrolls a view to the top of the screen, clear of the keyboard. Null outside a ScrollScreen. */
export const ScrollToViewContext = createContext(null);

export default function ScrollScreen({ children, ...screenProps }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - spacing.lg }),
    );
  }, []);

  return (
    <Screen {...screenProps}>
      <ScrollView ref={scrollRef} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={layout.page}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </ScrollView>
    </Screen>
  );
}
