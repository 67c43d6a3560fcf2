import { filesApi } from '@laeretid/domain';
import { handles, offThread, reads, type Route } from '../core';
import { downloadFile, uploadFile } from './transfer';

export const fileRoutes: Route[] = [
  offThread(handles(filesApi.upload, (services, { actor }, { file }) => uploadFile(services, actor, file))),
  reads(filesApi.get, (context, { id }) => downloadFile(context, id)),
];
