import { useEffect, useRef, type ReactNode } from 'react';

interface Props {
  jpeg: Blob;
  alt: string;
  className?: string;
}

export function Photo({ jpeg, alt, className }: Props): ReactNode {
  const image = useRef<HTMLImageElement>(null);
  useEffect(() => {
    const url = URL.createObjectURL(jpeg);
    if (image.current) image.current.src = url;
    return () => URL.revokeObjectURL(url);
  }, [jpeg]);
  return <img ref={image} alt={alt} className={className} />;
}
