//! Blobs on disk: one file per attachment, named by a random object key.

use std::io::{self, ErrorKind};
use std::path::PathBuf;

use chrono::{DateTime, Utc};
use tokio::fs::{self, File};
use tokio::io::{AsyncWriteExt, BufWriter};
use uuid::Uuid;

const WRITE_BUFFER_BYTES: usize = 256 * 1024;

pub struct BlobStore {
    directory: PathBuf,
}

impl BlobStore {
    pub fn new(directory: PathBuf) -> Self {
        Self { directory }
    }

    pub async fn create_blob(&self) -> io::Result<PendingBlob> {
        let object_key = Uuid::new_v4().to_string();
        let path = self.directory.join(&object_key);
        let file = File::create_new(&path).await?;
        Ok(PendingBlob {
            object_key,
            writer: BufWriter::with_capacity(WRITE_BUFFER_BYTES, file),
            path,
            is_kept: false,
        })
    }

    /// Makes the contents and the directory entry of `blob` durable.
    pub async fn sync_blob(&self, blob: &mut PendingBlob) -> io::Result<()> {
        blob.writer.flush().await?;
        blob.writer.get_ref().sync_all().await?;
        // Windows cannot open a directory as a file.
        if cfg!(unix) {
            File::open(&self.directory).await?.sync_all().await?;
        }
        Ok(())
    }

    pub async fn open_blob(&self, object_key: &str) -> io::Result<std::fs::File> {
        Ok(File::open(self.directory.join(object_key))
            .await?
            .into_std()
            .await)
    }

    /// A file that cannot be removed is logged, and left to the sweep of orphaned blobs.
    pub async fn remove_blobs(&self, object_keys: &[String]) {
        for object_key in object_keys {
            log_removal_failure(fs::remove_file(self.directory.join(object_key)).await);
        }
    }

    /// Ignores files whose name is not an object key.
    pub async fn list_blobs_modified_before(
        &self,
        cutoff: DateTime<Utc>,
    ) -> io::Result<Vec<String>> {
        let mut object_keys = Vec::new();
        let mut entries = fs::read_dir(&self.directory).await?;
        while let Some(entry) = entries.next_entry().await? {
            // The metadata is missing if the blob was removed during the scan.
            if let Ok(name) = entry.file_name().into_string()
                && Uuid::try_parse(&name).is_ok()
                && let Ok(metadata) = entry.metadata().await
                && DateTime::<Utc>::from(metadata.modified()?) < cutoff
            {
                object_keys.push(name);
            }
        }
        Ok(object_keys)
    }
}

/// A blob being uploaded. Its file is removed on drop unless `keep_file` was called, so neither an
/// error nor a cancelled request leaves a partial file.
pub struct PendingBlob {
    pub object_key: String,
    writer: BufWriter<File>,
    path: PathBuf,
    is_kept: bool,
}

impl PendingBlob {
    pub async fn write_chunk(&mut self, chunk: &[u8]) -> io::Result<()> {
        self.writer.write_all(chunk).await
    }

    pub fn keep_file(mut self) {
        self.is_kept = true;
    }
}

impl Drop for PendingBlob {
    fn drop(&mut self) {
        if !self.is_kept {
            log_removal_failure(std::fs::remove_file(&self.path));
        }
    }
}

fn log_removal_failure(result: io::Result<()>) {
    if let Err(error) = result
        && error.kind() != ErrorKind::NotFound
    {
        tracing::error!(%error, "cannot remove a blob");
    }
}
