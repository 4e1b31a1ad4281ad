# shellcheck shell=bash
# A temporary S3-compatible store on loopback, for the server's S3 tests.

SEAWEEDFS_S3_PORT=8346
SEAWEEDFS_ACCESS_KEY_ID=dramvine-test
SEAWEEDFS_SECRET_ACCESS_KEY=dramvine-test-secret
seaweedfs_directory=
seaweedfs_pid=

# Exports the TEST_S3_* variables. Without them, the S3 tests are skipped.
start_seaweedfs() {
  if ! command -v micromamba >/dev/null; then
    echo "micromamba is not on PATH, so SeaweedFS is not installed and the S3 tests are skipped." >&2
    return 0
  fi
  seaweedfs_directory=$(mktemp --directory)
  micromamba create --yes --quiet --prefix "$seaweedfs_directory/environment" --channel conda-forge seaweedfs

  cat >"$seaweedfs_directory/s3.json" <<JSON
{
  "identities": [{
    "name": "test",
    "credentials": [{ "accessKey": "$SEAWEEDFS_ACCESS_KEY_ID", "secretKey": "$SEAWEEDFS_SECRET_ACCESS_KEY" }],
    "actions": ["Admin", "Read", "Write", "List"]
  }]
}
JSON
  # The defaults bind a non-loopback address and open further ports. Each bucket takes 7 volumes.
  env --chdir="$seaweedfs_directory" environment/bin/weed -logdir=. server -dir=. \
    -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.telemetry=false -master.peers=none -master.volumeSizeLimitMB=256 -volume.max=32 \
    -master.port=8340 -master.port.grpc=8341 -volume.port=8342 -volume.port.grpc=8343 \
    -filer -filer.port=8344 -filer.port.grpc=8345 -filer.localSocket=filer.sock \
    -s3 -s3.port=$SEAWEEDFS_S3_PORT -s3.port.grpc=8347 -s3.port.iceberg=0 \
    -s3.localSocket=s3.sock -s3.config=s3.json >"$seaweedfs_directory/server.log" 2>&1 &
  seaweedfs_pid=$!

  local endpoint="http://127.0.0.1:$SEAWEEDFS_S3_PORT"
  if ! curl --silent --fail --noproxy '*' --output /dev/null --max-time 5 \
    --retry 60 --retry-delay 1 --retry-all-errors "$endpoint/healthz"; then
    cat "$seaweedfs_directory/server.log" >&2
    return 1
  fi
  export TEST_S3_ENDPOINT=$endpoint
  export TEST_S3_ACCESS_KEY_ID=$SEAWEEDFS_ACCESS_KEY_ID
  export TEST_S3_SECRET_ACCESS_KEY=$SEAWEEDFS_SECRET_ACCESS_KEY
}

stop_seaweedfs() {
  if [[ -n $seaweedfs_pid ]]; then
    # A graceful shutdown takes over ten seconds, and the data is discarded.
    kill -KILL "$seaweedfs_pid" || true
    wait "$seaweedfs_pid" 2>/dev/null || true
  fi
  [[ -z $seaweedfs_directory ]] || rm -rf "$seaweedfs_directory"
}
