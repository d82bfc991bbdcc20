import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { BottomBar } from '../components/BottomBar';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Footnote, LARGE_TEXT_MAX_SCALE } from '../theme/text';
import { SIZES, SPACING } from '../theme/themes';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Build: 'metronome',
  Shelf: 'bookshelf',
  Bpm: 'pulse',
  Profile: 'account-outline',
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function openTab({ key, name }: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Background $bottomInset={insets.bottom}>
      <Bar role="tablist">
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          const { title } = descriptors[route.key].options;
          return (
            <TabButton
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => openTab(route)}
            >
              <Icon
                name={TAB_ICONS[route.name as keyof TabParams]}
                color={color}
              />
              <Footnote
                $color={color}
                maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
              >
                {title}
              </Footnote>
            </TabButton>
          );
        })}
      </Bar>
    </Background>
  );
}

const Background = styled.View<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-width: ${SIZES.hairline}px;
  border-top-color: ${({ theme }) => theme.colors.surfaceRaised};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Bar = styled(BottomBar)`
  flex-direction: row;
  justify-content: center;
`;

const TabButton = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  max-width: ${SIZES.oneColumnMaxWidth / 4}px;
  min-height: ${SIZES.listRow}px;
  padding: ${SPACING.xs}px;
`;
