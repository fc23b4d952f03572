import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RecordTarget } from '../domain/record';
import type { ReportSubject } from '../domain/report';
import type { Signature } from '../domain/signature';

export type TabRoutes = {
  Customers: undefined;
  Records: undefined;
  Equipment: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RecordEditor: { target: RecordTarget };
  /** `pairedPhotoId` is the earlier photo that the first shot pairs with. */
  Camera: { target: RecordTarget; pairedPhotoId?: string };
  PhotoViewer: { recordId: string; photoId: string };
  PhotoAnnotator: { recordId: string; photoId: string };
  VoiceNoteRecorder: { target: RecordTarget };
  SignaturePad: {
    subject: ReportSubject;
    /** Set by Sign Again. */
    replaces?: Pick<Signature, 'id' | 'signerName' | 'role'>;
  };
  PdfPreview: { subject: ReportSubject };
  ReportRevisions: { subject: ReportSubject };
  VisitReportList: undefined;
  VisitReportEditor: { visitReportId: string };
  EquipmentDetail: { equipmentId: string };
  /** Without `equipmentId`, creates equipment and links `recordTarget` to it. */
  EquipmentForm: {
    equipmentId?: string;
    customerId?: string | null;
    name?: string;
    recordTarget?: RecordTarget;
  };
  CustomerWorkspace: { customerId: string };
  CustomerForm: { customerId?: string };
  BusinessProfile: undefined;
  Upgrade: undefined;
  ReportDefaults: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
