import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './tab-navigator';
import type { StackParams } from '../features/navigation/screen-params';
import { useCurrentUser } from '../features/session/session-context';
import { AllProjectsScreen } from '../screens/all-projects/all-projects-screen';
import { BlockedUsersScreen } from '../screens/blocked-users/blocked-users-screen';
import { CategoryScreen } from '../screens/category/category-screen';
import { ChatThreadScreen } from '../screens/chat-thread/chat-thread-screen';
import { ClientDetailScreen } from '../screens/client-detail/client-detail-screen';
import { ClientFormScreen } from '../screens/client-form/client-form-screen';
import { ContentReportScreen } from '../screens/content-report/content-report-screen';
import { DeleteAccountScreen } from '../screens/delete-account/delete-account-screen';
import { EditProfileScreen } from '../screens/edit-profile/edit-profile-screen';
import { GuidedMeasuringScreen } from '../screens/guided-measuring/guided-measuring-screen';
import { HelpScreen } from '../screens/help/help-screen';
import { InboxScreen } from '../screens/inbox/inbox-screen';
import { LegalDocumentScreen } from '../screens/legal-document/legal-document-screen';
import { MeasurementCorrectionScreen } from '../screens/measurement-correction/measurement-correction-screen';
import { MeasurementFormScreen } from '../screens/measurement-form/measurement-form-screen';
import { MeasurementsScreen } from '../screens/measurements/measurements-screen';
import { OwnReviewsScreen } from '../screens/own-reviews/own-reviews-screen';
import { PayoutAccountFormScreen } from '../screens/payout-account-form/payout-account-form-screen';
import { PostDetailScreen } from '../screens/post-detail/post-detail-screen';
import { PostFormScreen } from '../screens/post-form/post-form-screen';
import { ProblemReportFormScreen } from '../screens/problem-report-form/problem-report-form-screen';
import { ProductDetailScreen } from '../screens/product-detail/product-detail-screen';
import { ProductFormScreen } from '../screens/product-form/product-form-screen';
import { ProfileScreen } from '../screens/profile/profile-screen';
import { ProfileSetupScreen } from '../screens/profile-setup/profile-setup-screen';
import { ProgressUpdateFormScreen } from '../screens/progress-update-form/progress-update-form-screen';
import { ProjectDetailScreen } from '../screens/project-detail/project-detail-screen';
import { ReviewFormScreen } from '../screens/review-form/review-form-screen';
import { SavedPostsScreen } from '../screens/saved-posts/saved-posts-screen';
import { SavedProductsScreen } from '../screens/saved-products/saved-products-screen';
import { SettingsScreen } from '../screens/settings/settings-screen';
import { SignInCodeScreen } from '../screens/sign-in-code/sign-in-code-screen';
import { SignInEmailScreen } from '../screens/sign-in-email/sign-in-email-screen';
import { StoreScreen } from '../screens/store/store-screen';
import { StoreEditScreen } from '../screens/store-edit/store-edit-screen';
import { StoreSetupScreen } from '../screens/store-setup/store-setup-screen';
import { TicketDetailScreen } from '../screens/ticket-detail/ticket-detail-screen';
import { TicketFormScreen } from '../screens/ticket-form/ticket-form-screen';
import { TicketsScreen } from '../screens/tickets/tickets-screen';
import { WelcomeScreen } from '../screens/welcome/welcome-screen';
import { WishlistScreen } from '../screens/wishlist/wishlist-screen';
import { WishlistPickerScreen } from '../screens/wishlist-picker/wishlist-picker-screen';
import { WithdrawScreen } from '../screens/withdraw/withdraw-screen';

const Stack = createNativeStackNavigator<StackParams>();

/** Screens draw their own header, so that it looks the same on both platforms. */
const SCREEN_OPTIONS = { headerShown: false };

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}

export function SignedInNavigator(): ReactElement {
  const hasProfile = useCurrentUser().displayName !== '';
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AllProjects" component={AllProjectsScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Category" component={CategoryScreen} />
          <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="ClientForm" component={ClientFormScreen} />
          <Stack.Screen name="ContentReport" component={ContentReportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="GuidedMeasuring" component={GuidedMeasuringScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
          <Stack.Screen name="MeasurementCorrection" component={MeasurementCorrectionScreen} />
          <Stack.Screen name="MeasurementForm" component={MeasurementFormScreen} />
          <Stack.Screen name="Measurements" component={MeasurementsScreen} />
          <Stack.Screen name="OwnReviews" component={OwnReviewsScreen} />
          <Stack.Screen name="PayoutAccountForm" component={PayoutAccountFormScreen} />
          <Stack.Screen name="PostDetail" component={PostDetailScreen} />
          <Stack.Screen name="PostForm" component={PostFormScreen} />
          <Stack.Screen name="ProblemReportForm" component={ProblemReportFormScreen} />
          <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
          <Stack.Screen name="ProductForm" component={ProductFormScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="ProgressUpdateForm" component={ProgressUpdateFormScreen} />
          <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
          <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
          <Stack.Screen name="SavedPosts" component={SavedPostsScreen} />
          <Stack.Screen name="SavedProducts" component={SavedProductsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Store" component={StoreScreen} />
          <Stack.Screen name="StoreEdit" component={StoreEditScreen} />
          <Stack.Screen name="StoreSetup" component={StoreSetupScreen} />
          <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
          <Stack.Screen name="TicketForm" component={TicketFormScreen} />
          <Stack.Screen name="Tickets" component={TicketsScreen} />
          <Stack.Screen name="Wishlist" component={WishlistScreen} />
          <Stack.Screen name="WishlistPicker" component={WishlistPickerScreen} />
          <Stack.Screen name="Withdraw" component={WithdrawScreen} />
        </>
      ) : (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
    </Stack.Navigator>
  );
}
