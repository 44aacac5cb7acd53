"""Random geometry and color changes for a batch of premultiplied RGBA cutouts."""

import math

import torch
from torch.nn import functional

SIDEWAYS_PROBABILITY = 0.04
ERASE_PROBABILITY = 0.25


def sample_uniform(low: float, high: float, *shape: int) -> torch.Tensor:
    return torch.empty(shape).uniform_(low, high)


def sample_signs(count: int) -> torch.Tensor:
    return torch.randint(2, (count,)) * 2.0 - 1


def warp_images(images: torch.Tensor, size: int) -> torch.Tensor:
    """Applies a mirror, rotation, stretch and smooth distortion, and resamples to `size`."""
    count = len(images)
    is_sideways = torch.rand(count) < SIDEWAYS_PROBABILITY
    angle = torch.randn(count) * 0.12 + is_sideways * sample_signs(count) * math.pi / 2
    zoom = sample_uniform(0.88, 1.12, count)
    stretch = sample_uniform(0.9, 1.1, count)
    scale_x, scale_y = zoom * stretch * sample_signs(count), zoom / stretch
    shift_x, shift_y = sample_uniform(-0.07, 0.07, 2, count)
    matrices = torch.stack(
        [
            torch.stack([scale_x * angle.cos(), -scale_y * angle.sin(), shift_x], dim=1),
            torch.stack([scale_x * angle.sin(), scale_y * angle.cos(), shift_y], dim=1),
        ],
        dim=1,
    )
    grid = functional.affine_grid(matrices, [count, 4, size, size], align_corners=False)
    distortion = functional.interpolate(
        torch.randn(count, 2, 4, 4) * 0.035, size, mode="bilinear", align_corners=True
    )
    return functional.grid_sample(
        images, grid + distortion.permute(0, 2, 3, 1), align_corners=False
    )


def recolor_images(images: torch.Tensor) -> torch.Tensor:
    count = len(images)
    color, alpha = images[:, torch.randperm(3)], images[:, 3:]
    gray = color.mean(dim=1, keepdim=True)
    color = gray + (color - gray) * sample_uniform(0, 1.4, count, 1, 1, 1)
    mean = color.sum(dim=(2, 3), keepdim=True) / (alpha.sum(dim=(2, 3), keepdim=True) + 1) * alpha
    contrast = sample_uniform(0.6, 1.6, count, 1, 1, 1)
    color = mean * sample_uniform(0.6, 1.4, count, 1, 1, 1) + (color - mean) * contrast
    return torch.cat([color.clamp(min=0).minimum(alpha), alpha], dim=1)


def erase_patches(images: torch.Tensor) -> torch.Tensor:
    """Makes a random square transparent in some images, as a faulty matte would."""
    size = images.shape[-1]
    side = size // 4
    for image in images:
        if torch.rand(()) < ERASE_PROBABILITY:
            top, left = torch.randint(size - side, (2,)).tolist()
            image[:, top : top + side, left : left + side] = 0
    return images


def augment_images(images: torch.Tensor, size: int) -> torch.Tensor:
    return erase_patches(recolor_images(warp_images(images, size)))
