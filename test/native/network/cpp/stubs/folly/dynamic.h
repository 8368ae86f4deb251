// React Native's bridging headers name this type. The module never uses it.
#pragma once

namespace folly {
struct dynamic {};
}  // namespace folly
