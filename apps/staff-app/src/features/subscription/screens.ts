import type { ScreenDefinition } from '../../navigation/screen-definition';
import { SubscriptionScreen } from './SubscriptionScreen';

declare global {
  interface ScreenParams {
    Subscription: undefined;
  }
}

export const subscriptionScreens: ScreenDefinition[] = [
  { name: 'Subscription', component: SubscriptionScreen, roles: ['admin'] },
];
