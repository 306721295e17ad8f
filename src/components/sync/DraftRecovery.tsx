import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { closeInterruptedDrafts } from '../../sync/drafts';

/** Reopens the form that was open when the OS killed the app or the session expired. */
export function DraftRecovery() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    dispatch(closeInterruptedDrafts()).then(route => {
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    });
  }, [dispatch, navigation]);

  return null;
}
