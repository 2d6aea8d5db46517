import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {ScrollView} from 'react-native';

import {renderCsv} from './formats/csv';
import type {ExportDocument} from './formats/exportDocument';
import {renderHtml} from './formats/html';
import type {FailureText} from '../../api/failureMessages';
import {DividedList, Stack} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {useDevice} from '../../device/DeviceServices';
import type {Tone} from '../../theme/colors';

const FILE_FAILURE_TEXT: FailureText = {
  title: 'The file could not be shared',
  message: 'Check that the phone has free storage, then try again.',
};

export interface ExportFormat {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Resolves when sharing has ended, or to the reason why the file's data is unavailable. */
  shareFile: () => Promise<FailureText | void>;
}

interface ExportSheetProps {
  title: string;
  buildDocument: () => ExportDocument;
  /** Listed after the PDF and the CSV of the document. */
  extraFormats?: ExportFormat[];
  onClose: () => void;
  /** Shown above the formats. */
  children: ReactNode;
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const {title, buildDocument, extraFormats = [], onClose, children} = props;
  const {sharing} = useDevice();
  // Shown in the sheet, because a modal covers the toasts.
  const [failure, setFailure] = useState<FailureText | null>(null);
  const isSharingRef = useRef(false);

  const formats: ExportFormat[] = [
    {
      title: 'PDF summary',
      subtitle: 'An A4 document, to read or send on',
      icon: FileText,
      shareFile: () => {
        const document = buildDocument();
        return sharing.sharePdf(`${document.fileBaseName}.pdf`, renderHtml(document));
      },
    },
    {
      title: 'CSV summary',
      subtitle: 'The same figures, unrounded, for a spreadsheet',
      icon: FileSpreadsheet,
      shareFile: () => {
        const document = buildDocument();
        return sharing.shareCsv(`${document.fileBaseName}.csv`, renderCsv(document));
      },
    },
    ...extraFormats,
  ];

  /** Closes only afterwards, because iOS cannot open its share sheet while a modal is closing. */
  async function exportFormat({shareFile}: ExportFormat): Promise<void> {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    setFailure(null);
    try {
      const dataFailure = await shareFile();
      if (dataFailure) {
        setFailure(dataFailure);
      } else {
        onClose();
      }
    } catch {
      setFailure(FILE_FAILURE_TEXT);
    } finally {
      isSharingRef.current = false;
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {failure && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={`${failure.title}.`}
          message={failure.message}
        />
      )}
      <ScrollView>
        <Stack gap={8}>
          {children}
          <DividedList>
            {formats.map(format => (
              <ListRow
                key={format.title}
                title={format.title}
                subtitle={format.subtitle}
                icon={format.icon}
                tone={format.tone}
                hasChevron={false}
                onPress={() => exportFormat(format)}
              />
            ))}
          </DividedList>
        </Stack>
      </ScrollView>
    </Sheet>
  );
}
