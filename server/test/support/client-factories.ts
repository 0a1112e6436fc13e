import { requireSuccess } from './factories.ts';

export function createClient(designer, fields) {
  return requireSuccess(designer.post('/clients', { name: 'Ngozi Eze', ...fields }));
}

export async function listClients(designer, parameters = {}) {
  return requireSuccess(designer.get(`/clients?${new URLSearchParams(parameters)}`));
}
