import { ActiveTripsScreen } from '../screens/admin/ActiveTripsScreen';
import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { AdminTripScreen } from '../screens/admin/AdminTripScreen';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { DeletionRequestsScreen } from '../screens/admin/DeletionRequestsScreen';
import { DocumentViewerScreen } from '../screens/admin/DocumentViewerScreen';
import { DriverReviewScreen } from '../screens/admin/DriverReviewScreen';
import { PendingDriversScreen } from '../screens/admin/PendingDriversScreen';
import { PromotionEditorScreen } from '../screens/admin/PromotionEditorScreen';
import { PromotionsScreen } from '../screens/admin/PromotionsScreen';
import { ServiceSettingsScreen } from '../screens/admin/ServiceSettingsScreen';
import { UserDetailScreen } from '../screens/admin/UserDetailScreen';
import { UsersScreen } from '../screens/admin/UsersScreen';
import { accountScreens } from './accountScreens';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="AdminHome" component={AdminHomeScreen} />
      <Stack.Screen name="PendingDrivers" component={PendingDriversScreen} />
      <Stack.Screen name="DriverReview" component={DriverReviewScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="Users" component={UsersScreen} />
      <Stack.Screen name="UserDetail" component={UserDetailScreen} />
      <Stack.Screen name="ActiveTrips" component={ActiveTripsScreen} />
      <Stack.Screen name="AdminTrip" component={AdminTripScreen} />
      <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
      <Stack.Screen name="ServiceSettings" component={ServiceSettingsScreen} />
      <Stack.Screen name="Promotions" component={PromotionsScreen} />
      <Stack.Screen name="PromotionEditor" component={PromotionEditorScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
