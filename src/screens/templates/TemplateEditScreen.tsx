import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generatedApi';
import { FormLoader } from '../../components/form/FormLoader';
import { TemplateForm } from '../../components/templates/TemplateForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAssets } from '../../hooks/useAssets';
import { useModuleSubtitle } from '../../hooks/useModuleSubtitle';
import type { ScreenProps } from '../../navigation/types';

export function TemplateEditScreen({ route }: ScreenProps<'TemplateEdit'>) {
  const { parkId, moduleKey, templateId, copiedTemplateId, assetTypes } = route.params;
  const { t } = useTranslation();
  const subtitle = useModuleSubtitle(route.params);
  const sourceId = templateId ?? copiedTemplateId;
  const templateQuery = useApiQuery(
    api.endpoints.getCheckTemplate,
    sourceId ? { id: sourceId } : skipToken,
  );
  const assetsQuery = useAssets(parkId, moduleKey);
  const headerProps = {
    title: t(templateId ? 'templates.editor.editTitle' : 'templates.newCheck'),
    subtitle,
  };
  const formProps = { ...headerProps, parkId, moduleKey };

  return (
    <FormLoader query={assetsQuery} {...headerProps}>
      {assets =>
        sourceId ? (
          <FormLoader query={templateQuery} {...headerProps}>
            {template => (
              <TemplateForm
                assets={assets}
                editedTemplate={templateId ? template : undefined}
                copiedTemplate={templateId ? undefined : template}
                assetTypes={assetTypes}
                {...formProps}
              />
            )}
          </FormLoader>
        ) : (
          <TemplateForm assets={assets} {...formProps} />
        )
      }
    </FormLoader>
  );
}
