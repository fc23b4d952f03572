import {
  type DeliveredFile,
  readOutgoingFile,
} from '../dev/fakes/outgoingFiles';
import {
  copyPickedFile,
  type SourceFile,
  writeTemporaryFile,
} from '../dev/fakes/temporaryFiles';
import type { FileSystem } from '../src/services/fileSystem';
import type { PageLayout, PdfRenderer } from '../src/services/pdf';
import type {
  DocumentPicker,
  PhotoPicker,
  PickedFile,
} from '../src/services/pickers';
import type {
  ExportResult,
  FileExporter,
  OutgoingFile,
  ShareSheet,
} from '../src/services/sharing';

/** Each call takes the next queued result, or is cancelled when none is left. */
export class FakePicker implements PhotoPicker, DocumentPicker {
  private readonly queuedResults: SourceFile[][] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  enqueueFiles(files: SourceFile[]): void {
    this.queuedResults.push(files);
  }

  pickPhotos(): Promise<PickedFile[]> {
    return this.pickImages();
  }

  pickImages(): Promise<PickedFile[]> {
    const files = this.queuedResults.shift() ?? [];
    return Promise.all(
      files.map(file => copyPickedFile(this.fileSystem, file)),
    );
  }

  async pickFile(): Promise<PickedFile | null> {
    return (await this.pickImages())[0] ?? null;
  }
}

export class FakeFileExporter implements FileExporter {
  readonly exportedFiles: DeliveredFile[] = [];
  result: ExportResult = 'saved';

  constructor(private readonly fileSystem: FileSystem) {}

  async exportFile(file: OutgoingFile): Promise<ExportResult> {
    const deliveredFile = await readOutgoingFile(this.fileSystem, file);
    if (this.result === 'saved') {
      this.exportedFiles.push(deliveredFile);
    }
    return this.result;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: DeliveredFile[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(await readOutgoingFile(this.fileSystem, file));
  }
}

/** Writes `pageCount` empty pages. No two calls produce the same bytes. */
export class FakePdfRenderer implements PdfRenderer {
  readonly calls: { html: string; layout: PageLayout }[] = [];
  pageCount = 2;
  private isRendering = false;

  constructor(private readonly fileSystem: FileSystem) {}

  async renderPdf(html: string, layout: PageLayout): Promise<string> {
    if (!html.includes('</head>') || /@page\s*\{/.test(html)) {
      throw new Error('html must have a </head> tag and no @page rule');
    }
    if (this.isRendering) {
      throw new Error('renderPdf calls must not overlap');
    }
    this.isRendering = true;
    this.calls.push({ html, layout });
    try {
      // Imported on demand, because most tests render no PDF.
      const { PDFDocument } = await import('@cantoo/pdf-lib');
      const pdf = await PDFDocument.create();
      pdf.setTitle(`Render ${this.calls.length}`);
      for (let index = 0; index < this.pageCount; index++) {
        pdf.addPage([layout.width, layout.height]);
      }
      const bytes = await pdf.save({
        useObjectStreams: false,
        objectsPerTick: Infinity,
      });
      return await writeTemporaryFile(this.fileSystem, bytes, 'pdf');
    } finally {
      this.isRendering = false;
    }
  }
}
