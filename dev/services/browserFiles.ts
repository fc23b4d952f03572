import { AppError } from '../../src/domain/errors';
import type { Services } from '../../src/services';
import type { FileSystem } from '../../src/services/fileSystem';
import type { PickedFile } from '../../src/services/pickers';
import type { OutgoingFile } from '../../src/services/sharing';
import { readOutgoingFile } from '../fakes/outgoingFiles';
import { copyPickedFile, writeTemporaryFile } from '../fakes/temporaryFiles';

const IMAGE_TYPES = 'image/*,.heic,.heif';
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function openFileChooser(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.head.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

type FileServices = Pick<
  Services,
  | 'photoPicker'
  | 'documentPicker'
  | 'fileExporter'
  | 'shareSheet'
  | 'pdfRenderer'
>;

/** Pickers are file choosers, Export and Share are downloads, and the dev server prints. */
export function createFileServices(fileSystem: FileSystem): FileServices {
  async function pickFiles(
    accept: string,
    multiple: boolean,
  ): Promise<PickedFile[]> {
    const pickedFiles = [];
    for (const file of await openFileChooser(accept, multiple)) {
      const bytes = new Uint8Array(await file.arrayBuffer());
      pickedFiles.push(
        await copyPickedFile(fileSystem, { name: file.name, bytes }),
      );
    }
    return pickedFiles;
  }

  async function downloadFile(file: OutgoingFile): Promise<void> {
    const { name, bytes, mimeType } = await readOutgoingFile(fileSystem, file);
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  }

  return {
    photoPicker: { pickPhotos: () => pickFiles(IMAGE_TYPES, true) },
    documentPicker: {
      pickImages: () => pickFiles(IMAGE_TYPES, true),
      pickFile: async () => (await pickFiles('', false))[0] ?? null,
    },
    fileExporter: {
      async exportFile(file) {
        await downloadFile(file);
        return 'saved';
      },
    },
    shareSheet: { shareFile: downloadFile },
    pdfRenderer: {
      async renderPdf(html, layout) {
        const response = await fetch('/print-pdf', {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ html, layout }),
        });
        if (!response.ok) {
          const reason = await response.text();
          throw new AppError('rendererUnavailable', reason, { reason });
        }
        const bytes = new Uint8Array(await response.arrayBuffer());
        return writeTemporaryFile(fileSystem, bytes, 'pdf');
      },
    },
  };
}
