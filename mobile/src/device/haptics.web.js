export function feelTap() {}

export function feelSuccess() {}
