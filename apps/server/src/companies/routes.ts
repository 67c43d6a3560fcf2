import { companiesApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { addCompanies, deleteCompany, updateCompany } from './changes';
import { getOrganisation, listCompanies } from './queries';

export const companyRoutes: Route[] = [
  reads(companiesApi.list, (context, { query }) => listCompanies(context, query)),
  reads(companiesApi.get, (context, { id }) => getOrganisation(context, id)),
  writes(companiesApi.create, async (context, { body }) => (await addCompanies(context, [body]))[0]),
  writes(companiesApi.update, (context, { id, body }) => updateCompany(context, id, body)),
  writes(companiesApi.remove, async (context, { id }) => {
    await deleteCompany(context, id);
    return {};
  }),
];
