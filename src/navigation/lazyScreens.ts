import { lazy } from 'react';

// Each screen's module is evaluated when it first opens, not at startup.

export const RecordEditor = lazy(async () => ({
  default: (await import('../screens/editor/RecordEditorScreen'))
    .RecordEditorScreen,
}));

export const Camera = lazy(async () => ({
  default: (await import('../screens/camera/CameraScreen')).CameraScreen,
}));

export const PhotoViewer = lazy(async () => ({
  default: (await import('../screens/photoViewer/PhotoViewerScreen'))
    .PhotoViewerScreen,
}));

export const PhotoAnnotator = lazy(async () => ({
  default: (await import('../screens/annotator/PhotoAnnotatorScreen'))
    .PhotoAnnotatorScreen,
}));

export const VoiceNoteRecorder = lazy(async () => ({
  default: (await import('../screens/voice/VoiceNoteRecorderScreen'))
    .VoiceNoteRecorderScreen,
}));

export const SignaturePad = lazy(async () => ({
  default: (await import('../screens/signature/SignaturePadScreen'))
    .SignaturePadScreen,
}));

export const PdfPreview = lazy(async () => ({
  default: (await import('../screens/preview/PdfPreviewScreen'))
    .PdfPreviewScreen,
}));

export const ReportRevisions = lazy(async () => ({
  default: (await import('../screens/preview/ReportRevisionsScreen'))
    .ReportRevisionsScreen,
}));

export const VisitReportList = lazy(async () => ({
  default: (await import('../screens/visit/VisitReportListScreen'))
    .VisitReportListScreen,
}));

export const VisitReportEditor = lazy(async () => ({
  default: (await import('../screens/visit/VisitReportEditorScreen'))
    .VisitReportEditorScreen,
}));

export const EquipmentDetail = lazy(async () => ({
  default: (await import('../screens/equipment/EquipmentDetailScreen'))
    .EquipmentDetailScreen,
}));

export const EquipmentForm = lazy(async () => ({
  default: (await import('../screens/equipment/EquipmentFormScreen'))
    .EquipmentFormScreen,
}));

export const CustomerWorkspace = lazy(async () => ({
  default: (await import('../screens/customers/CustomerWorkspaceScreen'))
    .CustomerWorkspaceScreen,
}));

export const CustomerForm = lazy(async () => ({
  default: (await import('../screens/customers/CustomerFormScreen'))
    .CustomerFormScreen,
}));

export const BusinessProfile = lazy(async () => ({
  default: (await import('../screens/pro/BusinessProfileScreen'))
    .BusinessProfileScreen,
}));

export const Upgrade = lazy(async () => ({
  default: (await import('../screens/pro/UpgradeScreen')).UpgradeScreen,
}));

export const ReportDefaults = lazy(async () => ({
  default: (await import('../screens/reportDefaults/ReportDefaultsScreen'))
    .ReportDefaultsScreen,
}));

export const Backup = lazy(async () => ({
  default: (await import('../screens/backup/BackupScreen')).BackupScreen,
}));

export const About = lazy(async () => ({
  default: (await import('../screens/settings/AboutScreen')).AboutScreen,
}));
