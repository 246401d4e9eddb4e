import { useIsFocused, useNavigation } from '@react-navigation/native';
import { getAccessDenial, type UserAccess } from '@wirehand/core';
import { type ComponentType, type ReactElement, type ReactNode, useMemo } from 'react';
import { useSession } from '../api/session-context';
import { EmptyState, type EmptyStateProps } from '../components/ui/EmptyState';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { Screen } from '../components/ui/Screen';
import type { Area } from '../theme/tokens';
import { useIsWideLayout } from '../theme/use-theme';
import { AreaContext, ScreenContext } from './screen-context';
import { listVisibleTabs } from './visible-tabs';

export interface ScreenDefinition<Params = never> {
  /** Receives the route's parameters as props. */
  Component: (params: Params) => ReactNode;
  title: string;
  area: Area;
  access: UserAccess;
  path: string;
}

export type ScreenDefinitions<ParamList> = {
  [Name in keyof ParamList]: ScreenDefinition<NonNullable<ParamList[Name]>>;
};

interface ScreenHostProps {
  definition: ScreenDefinition;
  params: object | undefined;
  tabName?: string;
}

/** Applies a screen's access rule and provides its context. */
export function ScreenHost({ definition, params, tabName }: ScreenHostProps): ReactElement {
  const { title, area, access } = definition;
  const Component = definition.Component as ComponentType<object>;
  const session = useSession();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();

  const visibleTabs = listVisibleTabs(session);
  const isRoot = tabName === 'Home' || visibleTabs.some(({ name }) => name === tabName);
  const isAboveTabBar = tabName !== undefined && visibleTabs.length > 0 && !isWideLayout;
  const screenState = useMemo(
    () => ({ isFocused, isAboveTabBar, goBack: isRoot ? null : () => navigation.goBack() }),
    [isFocused, isAboveTabBar, isRoot, navigation],
  );

  const denial = getAccessDenial(access, session);
  const renderMessage = (message: EmptyStateProps): ReactElement => (
    <Screen title={title}>
      <EmptyState {...message} />
    </Screen>
  );
  return (
    <ScreenContext value={screenState}>
      <AreaContext value={area}>
        <ErrorBoundary
          renderFallback={(retry) =>
            renderMessage({
              icon: 'alert-circle',
              tone: 'bad',
              title: 'Something went wrong',
              message: "This screen couldn't be shown.",
              action: { label: 'Try again', onPress: retry },
            })
          }
        >
          {denial ? (
            renderMessage({ icon: 'lock-closed', title: 'Locked', message: denial })
          ) : (
            <Component {...params} />
          )}
        </ErrorBoundary>
      </AreaContext>
    </ScreenContext>
  );
}
