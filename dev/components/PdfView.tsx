import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfViewProps } from '../../src/services/Services';

const PAGE_WIDTH_PIXELS = 1000;

/** Yields one image URL per page of the PDF at `uri`. */
async function* renderPages(uri: string): AsyncGenerator<string> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = '/pdf.worker.js';
  const loadingTask = getDocument(uri);
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      const canvasContext = canvas.getContext('2d');
      if (!canvasContext) {
        throw new Error('The canvas has no 2D context.');
      }
      await page.render({ canvasContext, viewport }).promise;
      yield canvas.toDataURL();
    }
  } finally {
    await loadingTask.destroy();
  }
}

export function PdfView({ uri, onError }: PdfViewProps) {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    async function loadPages() {
      for await (const pageUrl of renderPages(uri)) {
        if (!isCurrent) {
          return;
        }
        setPageUrls(previousUrls => [...previousUrls, pageUrl]);
      }
    }
    setPageUrls([]);
    loadPages().catch(() => isCurrent && reportError());
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      role="document"
      aria-label="PDF"
      tabIndex={0}
      className="min-h-0 flex-1 basis-0 space-y-3 overflow-y-auto bg-surface-muted p-3"
    >
      {pageUrls.map((pageUrl, index) => (
        <img key={index} src={pageUrl} alt={`Page ${index + 1}`} className="w-full shadow" />
      ))}
    </div>
  );
}
