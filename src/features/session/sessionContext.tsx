import {createContext, type ReactElement, type ReactNode, useMemo} from 'react';

import type {Membership, Profile} from '../../api/generated';
import {useRequiredContext} from '../../utils/useRequiredContext';

/** The signed-in member. It is an `Actor` for the permission rules in `core/`. */
export type CurrentUser = Omit<Profile, 'membership'> & Membership;

const CurrentUserContext = createContext<CurrentUser | null>(null);

interface CurrentUserProviderProps {
  profile: Profile;
  membership: Membership;
  children: ReactNode;
}

export function CurrentUserProvider(props: CurrentUserProviderProps): ReactElement {
  const {profile, membership, children} = props;
  const user = useMemo(() => ({...profile, ...membership}), [profile, membership]);
  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
}

export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

export const SignOutContext = createContext<(() => Promise<void>) | null>(null);

export function useSignOut(): () => Promise<void> {
  return useRequiredContext(SignOutContext, 'SignOutContext');
}
