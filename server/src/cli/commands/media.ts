import {attachDirectory, type AttachReport} from '../attachDirectory';
import {defineParameter, type CommandGroup} from '../command';
import {formatTable} from '../output';
import {uploadMedia} from '../values';

function formatAttachReport({
  fileCount,
  productCount,
  errors,
}: AttachReport): string {
  const summary = `Attached ${fileCount} files to ${productCount} products; ${errors.length} rejected.`;
  return errors.length > 0
    ? `${formatTable(errors, ['file', 'message'])}\n${summary}`
    : summary;
}

export const mediaCommands: CommandGroup = {
  name: 'media',
  description: 'upload images and PDF datasheets',
  commands: [
    {
      name: 'upload',
      description: 'upload one image or PDF and print its URL',
      route: 'POST /admin/media',
      parameters: [defineParameter('<file>', 'file', 'an image or a PDF')],
      run: ({client, fields}) => uploadMedia(String(fields.file), client),
    },
    {
      name: 'attach',
      description:
        'attach files named CODE.jpg, CODE-2.jpg and CODE.pdf to their products',
      route: 'POST /admin/media',
      parameters: [
        defineParameter(
          '<directory>',
          'directory',
          'holds the images and PDFs',
        ),
        defineParameter(
          '--replace',
          'shouldReplace',
          "replace a product's images instead of adding to them",
        ),
      ],
      run: ({client, fields}) =>
        attachDirectory(
          client,
          String(fields.directory),
          fields.shouldReplace === true,
        ),
      formatResult: formatAttachReport,
      isPartial: (report: AttachReport) => report.errors.length > 0,
    },
  ],
};
