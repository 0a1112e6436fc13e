import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  Category,
  LegalDocumentName,
  MeasurementKey,
  OpenChannelBody,
  ReportedKind,
} from '@toile/contract';

export type CustomerTabName = 'Feed' | 'Discover' | 'Projects' | 'Account';
export type DesignerTabName = 'Dashboard' | 'Catalogue' | 'Clients' | 'OwnStore';
export type TabParams = Record<CustomerTabName | DesignerTabName, undefined>;

/** Every screen of the root stack, with its parameters. */
export type StackParams = {
  Welcome: undefined;
  SignInEmail: { intent: 'signUp' | 'signIn' };
  SignInCode: { email: string };
  ProfileSetup: undefined;
  LegalDocument: { name: LegalDocumentName };
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  PostDetail: { postId: string };
  ProductDetail: { productId: string };
  Store: { storeId: string; initialTab?: 'reviews' };
  Category: { category: Category };
  SavedPosts: undefined;
  SavedProducts: undefined;
  Wishlist: undefined;
  WishlistPicker: undefined;
  Profile: { userId: string };
  ReviewForm: { storeId: string };
  OwnReviews: undefined;

  Measurements: undefined;
  /** Edits `setId`, or creates a set for the user or for `clientId`. */
  MeasurementForm: { setId?: string; clientId?: string };
  /** Steps through `keys` (all by default), for `setId` or for a new set. */
  GuidedMeasuring: { setId?: string; keys?: MeasurementKey[]; category?: Category };
  MeasurementCorrection: { orderId: string };

  ProjectDetail: { orderId: string };
  AllProjects: undefined;
  ProgressUpdateForm: { orderId: string };
  ProblemReportForm: { orderId: string };
  Withdraw: undefined;

  StoreSetup: undefined;
  StoreEdit: undefined;
  PayoutAccountForm: undefined;
  ProductForm: { productId?: string };
  /** Edits `postId`, or creates a post that starts from `productId` and its photos. */
  PostForm: { postId?: string; productId?: string };
  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string };

  Inbox: undefined;
  /** An existing channel, or the pair whose channel to open. */
  ChatThread: { channelId: string } | OpenChannelBody;

  EditProfile: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  Tickets: undefined;
  TicketForm: { orderId?: string };
  TicketDetail: { ticketId: string };
  ContentReport: { kind: ReportedKind; targetId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
