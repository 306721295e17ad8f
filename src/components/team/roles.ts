import type { Role } from '../../api/generatedApi';
import type { IconName } from '../common/Icon';

export const ROLES: Role[] = ['staff', 'manager', 'admin'];

export const ROLE_ICONS: Record<Role, IconName> = {
  staff: 'account-hard-hat-outline',
  manager: 'clipboard-account-outline',
  admin: 'shield-account-outline',
};
