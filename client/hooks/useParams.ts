import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName } from '@salver/core/screens';
import type { ParamsOf, Query } from '@/app/navigation/ScreenDefinition';

const NONE = {};

/** The values in this screen's address. Anyone can type an address, so check those of the query. */
export function useParams<Name extends ScreenName>(_screen: Name): ParamsOf<Name> {
  return (useRoute().params ?? NONE) as ParamsOf<Name>;
}

/** Changes values in this screen's query. `undefined` removes one. */
export const useSetParams = (): ((params: Query) => void) =>
  useNavigation<NavigationProp<ParamListBase>>().setParams;
