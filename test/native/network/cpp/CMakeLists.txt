# Builds the module's own CMakeLists.txt with React Native's flags and headers, in place of the
# Android app. Linking fails if a symbol is undefined.
cmake_minimum_required(VERSION 3.13)
project(udp_socket_module_check CXX)

set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(root_directory ${CMAKE_CURRENT_SOURCE_DIR}/../../../..)
set(module_directory ${root_directory}/modules/udp-socket)
set(react_common ${root_directory}/node_modules/react-native/ReactCommon)
include(${react_common}/cmake-utils/react-native-flags.cmake)
# Debug builds of React Native's headers need glog.
add_compile_definitions(NDEBUG)

add_library(jsi STATIC ${react_common}/jsi/jsi/jsi.cpp)
target_include_directories(jsi SYSTEM PUBLIC ${react_common}/jsi stubs)
target_compile_features(jsi PUBLIC cxx_std_20)

add_library(reactnative STATIC
  ${react_common}/react/bridging/LongLivedObject.cpp
  ${react_common}/react/nativemodule/core/ReactCommon/TurboModule.cpp
)
target_include_directories(reactnative SYSTEM PUBLIC
  ${react_common}
  ${react_common}/callinvoker
  ${react_common}/react/nativemodule/core
)
target_link_libraries(reactnative jsi)

# The generated target also holds JNI code, which needs the NDK.
add_library(react_codegen_UdpSocketSpec INTERFACE)
target_include_directories(react_codegen_UdpSocketSpec INTERFACE
  ${module_directory}/android/generated/jni/react/renderer/components/UdpSocketSpec
)

add_subdirectory(${module_directory}/android udp_socket)

add_library(app SHARED module-provider.cpp)
target_link_libraries(app udp_socket)
target_link_options(app PRIVATE -Wl,--no-undefined)
