import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";

const SAMPLES = [
  { label: "Sample shelf", path: "/dev/photos/shelf.jpg" },
  { label: "Sample bottle", path: "/dev/photos/single.jpg" },
];

interface CameraDialogProps {
  apiUrl: string;
  onClose: (photoUri: string | null) => void;
}

function CameraDialog({ apiUrl, onClose }: CameraDialogProps): ReactElement {
  return (
    <div aria-label="Camera" className="preview-camera" role="dialog">
      <h2>Camera</h2>
      <p>The preview has no camera. Choose what it sees.</p>
      {SAMPLES.map(({ label, path }) => (
        <button key={path} className="preview-sample" onClick={() => onClose(apiUrl + path)}>
          <img alt="" crossOrigin="anonymous" src={apiUrl + path} />
          <span>{label}</span>
        </button>
      ))}
      <label className="preview-file">
        Choose a file
        <input
          accept="image/*"
          onChange={({ target }) => {
            const file = target.files?.[0];
            if (file) onClose(URL.createObjectURL(file));
          }}
          type="file"
        />
      </label>
      <button onClick={() => onClose(null)}>Cancel</button>
    </div>
  );
}

/** Covers the app, as the system camera does. Resolves to the chosen photo's URI, or null. */
export function openCameraDialog(apiUrl: string): Promise<string | null> {
  const container = document.body.appendChild(document.createElement("div"));
  const root = createRoot(container);

  return new Promise<string | null>((resolve) => {
    root.render(<CameraDialog apiUrl={apiUrl} onClose={resolve} />);
  }).finally(() => {
    root.unmount();
    container.remove();
  });
}
