import {useNavigation, useRoute} from '@react-navigation/native';
import {usePayPeriod} from '@api/timecards';

/**
 * Returns the pay period that contains the route parameter `date`.
 * getDisplayedQuery(query) returns the period's own query until that has
 * loaded, so that its loading and error states show in place of `query`.
 */
export function useSelectedPeriod() {
  const navigation = useNavigation();
  const periodQuery = usePayPeriod(useRoute().params?.date);
  return {
    range: periodQuery.data,
    selectDate: date => navigation.setParams({date}),
    getDisplayedQuery: query => (periodQuery.data ? query : periodQuery),
  };
}
