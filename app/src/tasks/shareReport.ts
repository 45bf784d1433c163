import { collectReportData } from '@/report/collectReportData';
import { renderReport } from '@/report/renderReport';
import type { Task } from '@/store';
import { i18n } from '@/translations/i18n';

/** Opens the share sheet with the selected systems' PDF report for `year`. */
export const shareReport =
  (year: number): Task =>
  async (_dispatch, getState, { services, series }) => {
    const data = await collectReportData(getState(), series, year);
    const [system, ...otherSystems] = data.systems;
    const name =
      system && otherSystems.length === 0 ? system.name : i18n.t('systems.all');
    await services.files.shareFile({
      fileName: `${i18n.t('report.title', { year })} ${name}.pdf`,
      mimeType: 'application/pdf',
      content: await services.printer.printToPdf(
        renderReport(data, i18n.language),
      ),
    });
  };
