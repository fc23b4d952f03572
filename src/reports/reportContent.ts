import type { AudioNote } from '../domain/audioNote';
import type { BusinessProfileFields } from '../domain/businessProfile';
import type { MeasuredValue, Measurement } from '../domain/measurement';
import type { Size } from '../domain/photoGeometry';
import type { RecommendedAction } from '../domain/recommendedAction';
import type { FieldRecord } from '../domain/record';
import type { ReportOptions } from '../domain/report';
import type { Signature } from '../domain/signature';
import type { ReferenceData } from './referenceData';

/** Only the ratio of `width` to `height` affects the layout. */
export interface ReportImage extends Size {
  jpegBase64: string;
}

export interface LegendEntry {
  number: number;
  color: string;
  note: string;
}

export interface PhotoImageContent extends ReportImage {
  legend: LegendEntry[];
}

export interface PhotoContent {
  /** Null when the photo's row, file or annotations are unreadable. */
  image: PhotoImageContent | null;
  caption: string;
  createdAt: string | null;
  /** In a follow-up: the earlier photo that is printed beside this one. */
  before: PhotoContent | null;
}

interface MeasurementContent extends Measurement {
  previousValue: MeasuredValue | null;
}

export interface SignatureContent extends Signature {
  isOutdated: boolean;
}

/** The rows of one section, and how many more exist but are unreadable. */
export interface SectionContent<Item> {
  items: Item[];
  unreadableCount: number;
}

export interface RecordContent {
  record: FieldRecord;
  equipment: ReferenceData['equipmentById'][string];
  previousRecord:
    Pick<FieldRecord, 'title' | 'createdAt'> | 'unreadable' | null;
  measurements: SectionContent<MeasurementContent>;
  actions: SectionContent<RecommendedAction>;
  audioNotes: SectionContent<AudioNote>;
  photos: PhotoContent[];
  signatures: SectionContent<SignatureContent>;
}

export interface VisitContent {
  scope: string;
  limitations: string;
  /** Null stands for an unreadable record. */
  records: (RecordContent | null)[];
  signatures: SectionContent<SignatureContent>;
}

export interface ReportIdentity {
  reportNumber: string;
  revision: number;
  issuedAt: string;
  options: ReportOptions;
}

export interface ReportContent extends ReportIdentity {
  title: string;
  company: (BusinessProfileFields & { logo: ReportImage | null }) | null;
  customer: ReferenceData['customer'];
  body:
    ({ kind: 'record' } & RecordContent) | ({ kind: 'visit' } & VisitContent);
  /** How many photos, rows and files are missing from the report. */
  unreadableCount: number;
}
