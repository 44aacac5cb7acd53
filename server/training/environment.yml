name: hemline-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - numpy=2.5
  - pillow=12.3
  - onnx=1.21
  - onnxscript=0.5
  - ruff=0.16
  - mypy=1.20
