import type { FC, PropsWithChildren, ReactNode } from 'react';
import { Component, createRef, startTransition, useContext } from 'react';
import type { View } from 'react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';

import { Column } from '@/components/styled/primitives';
import { runAfterFrame } from '@/utils/runAfterFrame';

interface SectionProps extends PropsWithChildren {
  isFocused: boolean;
  tabBarHeight: number;
}

// A class, because no hook reads the layout before a commit detaches the screen.
class Section extends Component<SectionProps, { isHidden: boolean }> {
  override state = { isHidden: false };
  private readonly viewRef = createRef<View>();

  override getSnapshotBeforeUpdate(previous: SectionProps): boolean {
    return (
      previous.isFocused &&
      !this.props.isFocused &&
      (this.viewRef.current?.getBoundingClientRect().top ?? 0) >
        Dimensions.get('window').height - this.props.tabBarHeight
    );
  }

  override componentDidUpdate(
    previous: SectionProps,
    _previousState: unknown,
    isHidden: boolean,
  ): void {
    if (previous.isFocused !== this.props.isFocused) {
      runAfterFrame(() => startTransition(() => this.setState({ isHidden })));
    }
  }

  override render(): ReactNode {
    return (
      <Column ref={this.viewRef} style={this.state.isHidden && styles.hidden}>
        {this.props.children}
      </Column>
    );
  }
}

/**
 * A column of cards at the end of a long screen. If the screen is left
 * while the column is out of sight, it returns one frame after the screen.
 */
export const BelowFold: FC<PropsWithChildren> = ({ children }) => (
  <Section
    isFocused={useIsFocused()}
    tabBarHeight={useContext(TabBarLayoutContext)?.height ?? 0}
  >
    {children}
  </Section>
);

const styles = StyleSheet.create({ hidden: { display: 'none' } });
