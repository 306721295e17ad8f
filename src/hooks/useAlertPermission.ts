import { api } from '../api/generatedApi';
import type { NotificationPermission } from '../services/Notifier';
import { useServices } from '../services/ServicesContext';
import type { StoreContext } from '../store/context';

// As a query, the value is shared and is read again when the user returns from the system settings.
const { useGetAlertPermissionQuery } = api.injectEndpoints({
  endpoints: build => ({
    getAlertPermission: build.query<NotificationPermission, void>({
      queryFn: async (_args, { extra }) => ({
        data: await (extra as StoreContext).services.notifier.getPermission(),
      }),
    }),
  }),
});

/** `permission` is undefined until the phone has reported it. */
export function useAlertPermission() {
  const { notifier } = useServices();
  const { data: permission, refetch } = useGetAlertPermissionQuery();

  async function requestPermission() {
    await notifier.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
