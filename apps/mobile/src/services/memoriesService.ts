import type { AxiosInstance } from 'axios';

import type { Schemas } from '@/types/api';
import type { Memory } from '@/types/feed';

export async function postMemory(
  http: AxiosInstance,
  memory: Schemas['MemoryCreate'],
): Promise<Memory> {
  const response = await http.post<Memory>('/memories', memory);
  return response.data;
}

export async function patchMemory(
  http: AxiosInstance,
  memoryId: string,
  fact: string,
): Promise<Memory> {
  const response = await http.patch<Memory>(`/memories/${memoryId}`, { fact });
  return response.data;
}

export async function deleteMemory(http: AxiosInstance, memoryId: string): Promise<void> {
  await http.delete(`/memories/${memoryId}`);
}
