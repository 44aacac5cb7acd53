"""The Muon update (Jordan et al., 2024), which converges in fewer epochs than SGD or Adam.

torch.optim.Muon rejects convolution kernels and computes in bfloat16, which is slow on most CPUs.
"""

from collections.abc import Iterable

import torch

MOMENTUM = 0.9
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.775, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_matrix(matrix: torch.Tensor) -> torch.Tensor:
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.square().sum().sqrt() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class Muon:
    def __init__(self, kernels: Iterable[torch.Tensor], weight_decay: float) -> None:
        self.kernels = list(kernels)
        self.velocities = [torch.zeros_like(kernel) for kernel in self.kernels]
        self.weight_decay = weight_decay

    def update_kernels(self, learning_rate: float) -> None:
        with torch.no_grad():
            for kernel, velocity in zip(self.kernels, self.velocities, strict=True):
                assert kernel.grad is not None
                velocity.mul_(MOMENTUM).add_(kernel.grad)
                direction = orthogonalize_matrix((kernel.grad + MOMENTUM * velocity).flatten(1))
                kernel.mul_(1 - learning_rate * self.weight_decay)
                kernel.sub_(direction.view(kernel.shape), alpha=learning_rate)
