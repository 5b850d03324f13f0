import { messageOf } from '@shootday/core';
import { checkFileSize, MAX_READ_SECONDS, type Table } from '@shootday/formats';
import { useEffect, useRef, useState } from 'react';
import type { FileReply, FileRequest } from './file-worker';

const NOT_FETCHED = 'The reader for this file could not be fetched. Check the connection, then try again.';
const TOO_SLOW = `The file took over ${MAX_READ_SECONDS} seconds to read. Save only the part that you need.`;

interface WorkerReader {
  /** From 0 to 1, while a file is being read. */
  progress?: number;
  error?: string;
  read(request: FileRequest, onRead: (tables: Table[]) => void): void;
  cancel(): void;
}

/** Reads one file at a time in a worker, so that a slow one holds nothing up and can be stopped. */
export function useFileReader(): WorkerReader {
  const [state, setState] = useState<Pick<WorkerReader, 'progress' | 'error'>>({});
  const stop = useRef<() => void>(undefined);
  useEffect(() => () => stop.current?.(), []);

  function end(error?: string): void {
    stop.current?.();
    setState({ error });
  }

  function start(request: FileRequest, onRead: (tables: Table[]) => void): void {
    checkFileSize(request.file.size);
    const worker = new Worker(new URL('./file-worker.ts', import.meta.url), { type: 'module' });
    const timer = setTimeout(() => end(TOO_SLOW), MAX_READ_SECONDS * 1000);
    stop.current = () => {
      worker.terminate();
      clearTimeout(timer);
    };
    worker.onerror = () => end(NOT_FETCHED);
    worker.onmessage = ({ data: { progress, tables, refusal, failed } }: MessageEvent<FileReply>) => {
      if (progress) setState({ progress });
      if (tables || refusal || failed) end(failed ? NOT_FETCHED : refusal);
      if (tables) onRead(tables);
    };
    worker.postMessage(request);
    setState({ progress: 0 });
  }

  return {
    ...state,
    cancel: () => end(),
    read(request, onRead) {
      stop.current?.();
      try {
        start(request, onRead);
      } catch (error) {
        end(messageOf(error));
      }
    },
  };
}
